import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { Screen, ScrollContent } from '@/components/Screen';
import { StackHeader } from '@/components/ScreenHeader';
import { Card, Section } from '@/components/Section';
import { PendingView } from '@/components/StatusView';

import { PairedBrowserRow } from './PairedBrowserRow';
import { PairingCodeCard } from './PairingCodeCard';
import { usePairedBrowsers } from './usePairedBrowsers';

function PairingContent() {
  const query = usePairedBrowsers();
  const browsers = query.data;
  if (!browsers) return <PendingView query={query} />;
  return (
    <ScrollContent>
      <AppText tone="quiet">
        Save from your computer: right-click a picture or video and choose Save to Quipstash.
      </AppText>
      <Section title="Pairing code">
        {/* A newly paired browser has used the code, so it resets the card. */}
        <PairingCodeCard key={browsers[0]?.id} />
      </Section>
      <Section title="Paired browsers">
        <Card className="py-1">
          {browsers.length === 0 && (
            <ListRow
              icon="laptop"
              label="None yet"
              description="A paired browser can only save. It can't see your library."
            />
          )}
          {browsers.map((browser) => (
            <PairedBrowserRow key={browser.id} browser={browser} onRevoked={query.refetch} />
          ))}
        </Card>
      </Section>
    </ScrollContent>
  );
}

export function BrowserExtensionScreen() {
  return (
    <Screen>
      <StackHeader title="Browser extension" />
      <PairingContent />
    </Screen>
  );
}
