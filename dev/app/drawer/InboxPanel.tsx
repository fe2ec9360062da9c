import { useQuery } from '@tanstack/react-query';

import { AppText } from '@/components/AppText';
import { Card, Section } from '@/components/Section';

import { callDevTools } from '../../shared/devTools';
import { devPorts } from '../devPorts';

const VISIBLE_MESSAGE_COUNT = 2;

export function InboxPanel() {
  const { data: messages = [] } = useQuery({
    queryKey: ['inbox'],
    queryFn: () => callDevTools(devPorts, 'listInbox'),
    refetchInterval: 1500,
  });
  return (
    <Section title="Mail and SMS inbox">
      {messages.length === 0 && (
        <AppText variant="small" tone="quiet">
          Sign-in codes appear here.
        </AppText>
      )}
      {messages.slice(0, VISIBLE_MESSAGE_COUNT).map(({ to, text }) => (
        <Card key={text} className="p-3">
          <AppText variant="smallStrong">{to}</AppText>
          <AppText selectable variant="small">
            {text}
          </AppText>
        </Card>
      ))}
    </Section>
  );
}
