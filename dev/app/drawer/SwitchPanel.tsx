import { ChipWrap, ChoiceChip } from '@/components/ChoiceChip';
import { Section } from '@/components/Section';

import { useDevSwitch, type DevSwitch } from '../devSwitch';

export function SwitchPanel<Value extends string>({
  title,
  devSwitch,
  labels,
}: {
  title: string;
  devSwitch: DevSwitch<Value>;
  labels: Record<Value, string>;
}) {
  const currentValue = useDevSwitch(devSwitch);
  return (
    <Section title={title}>
      <ChipWrap>
        {(Object.keys(labels) as Value[]).map((value) => (
          <ChoiceChip
            key={value}
            label={labels[value]}
            isSelected={value === currentValue}
            onPress={() => devSwitch.setValue(value)}
          />
        ))}
      </ChipWrap>
    </Section>
  );
}
