import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';

import { AppText } from '@/components/AppText';
import { ChipWrap, ChoiceChip } from '@/components/ChoiceChip';
import { Section } from '@/components/Section';

import { getSampleUrl, SAMPLE_LINKS, type SampleLinkName } from '../../shared/sampleLinks';
import { devPorts } from '../devPorts';

const LINK_NAMES = Object.keys(SAMPLE_LINKS) as SampleLinkName[];

export function SampleLinksPanel() {
  const copying = useMutation({
    mutationFn: (name: SampleLinkName) => setStringAsync(getSampleUrl(devPorts, name)),
  });
  const copiedName = copying.data ? copying.variables : null;
  return (
    <Section title="Sample links">
      <ChipWrap>
        {LINK_NAMES.map((name) => (
          <ChoiceChip
            key={name}
            label={SAMPLE_LINKS[name].label}
            leadingIcon={name === copiedName ? 'check' : 'content-copy'}
            onPress={() => copying.mutate(name)}
          />
        ))}
      </ChipWrap>
      <AppText selectable aria-live="polite" variant="small" tone="quiet">
        {copiedName
          ? `Copied ${getSampleUrl(devPorts, copiedName)}`
          : 'Tap a link to copy it, then use Paste link.'}
      </AppText>
    </Section>
  );
}
