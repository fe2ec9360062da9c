import { utc } from '@date-fns/utc';
import { addMonths, startOfMonth } from 'date-fns';

import { ChipWrap, ChoiceChip } from '@/components/ChoiceChip';
import { Section } from '@/components/Section';
import { useSessionState } from '@/services/hooks/contexts';

import { callDevTools } from '../../shared/devTools';
import { devPorts } from '../devPorts';
import { useDevSwitch } from '../devSwitch';
import { clockOffsetSwitch } from '../switches';

function getOffsetToNextMonth(): number {
  const now = Date.now();
  return addMonths(startOfMonth(now + clockOffsetSwitch.getValue(), { in: utc }), 1).getTime() - now;
}

/** Moves the app's clock and the backend's together. */
export function ClockPanel() {
  const state = useSessionState();
  const currentOffsetMs = useDevSwitch(clockOffsetSwitch);

  async function setClockOffset(offsetMs: number): Promise<void> {
    await callDevTools(devPorts, 'setClockOffset', offsetMs);
    clockOffsetSwitch.setValue(offsetMs);
    if (state.status === 'signedIn') state.library.events.emit('change', 'user');
  }

  return (
    <Section title="Clock">
      <ChipWrap>
        <ChoiceChip label="Today" isSelected={currentOffsetMs === 0} onPress={() => void setClockOffset(0)} />
        <ChoiceChip
          label="1st of next month"
          isSelected={currentOffsetMs !== 0}
          onPress={() => void setClockOffset(getOffsetToNextMonth())}
        />
        <ChoiceChip
          label="Run the sweep"
          leadingIcon="play-arrow"
          onPress={() => void callDevTools(devPorts, 'runSweep')}
        />
      </ChipWrap>
    </Section>
  );
}
