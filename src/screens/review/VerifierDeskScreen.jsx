import { useState } from 'react';
import { Screen } from '../../components/layout/Screen';
import { AccountCard } from '../../components/review/AccountCard';
import { ApplicationCard } from '../../components/review/ApplicationCard';
import { QueueList } from '../../components/review/QueueList';
import { ReportList } from '../../components/review/ReportList';
import { SosCard } from '../../components/review/SosCard';
import { ChoiceField, StatusMessage } from '../../components/ui';

const renderAccount = (user) => <AccountCard user={user} />;

const QUEUES = [
  {
    value: 'reviews',
    label: 'Applications',
    renderItem: (review) => <ApplicationCard review={review} />,
  },
  { value: 'reports', label: 'Reports' },
  { value: 'sos', label: 'SOS', renderItem: (event) => <SosCard event={event} /> },
  { value: 'flagged', label: 'Flagged', renderItem: renderAccount },
  { value: 'suspended', label: 'Suspended', renderItem: renderAccount },
];

export function VerifierDeskScreen() {
  const [queueName, setQueueName] = useState('reviews');
  const { renderItem } = QUEUES.find(({ value }) => value === queueName);
  const empty = <StatusMessage icon="check-all" title="Nothing in this list" />;
  return (
    <Screen
      title="Verifier desk"
      isScrollable={false}
      toolbar={
        <ChoiceField
          label="List"
          hidesLabel
          options={QUEUES}
          value={queueName}
          onChange={setQueueName}
        />
      }
    >
      {queueName === 'reports' ? (
        <ReportList empty={empty} />
      ) : (
        <QueueList key={queueName} name={queueName} renderItem={renderItem} empty={empty} />
      )}
    </Screen>
  );
}
