import { formatRupees } from '../../../functions/domain/fares.js';
import { formatDateTime } from '../../../functions/domain/time.js';
import {
  useCloseReportMutation,
  useListReportsQuery,
  useRefundReportMutation,
} from '../../store/api/moderation';
import { formatContact } from '../../utils/labels';
import { ConfirmedAction } from '../form/ConfirmedAction';
import { QueryList } from '../layout/QueryList';
import { RouteSummary } from '../ride/RouteSummary';
import { Card, DetailRow, Divider, Row, Text } from '../ui';
import { SuspensionButton } from './SuspensionButton';

function ReportCard({ report }) {
  const refundReport = useRefundReportMutation();
  const closeReport = useCloseReportMutation();
  const input = { reportId: report.id };
  return (
    <Card>
      {report.reasons.map((reason) => (
        <Text key={reason} variant="strong">
          {reason}
        </Text>
      ))}
      <DetailRow label="About" value={formatContact(report.subject)} />
      <DetailRow label="From" value={formatContact(report.reporter)} />
      <DetailRow label="Ride" value={formatDateTime(report.departAt)} />
      <RouteSummary from={report.ride.from} to={report.ride.to} />
      <Divider />
      <Row wraps>
        <SuspensionButton user={report.subject} />
        {report.refundableAmount > 0 && (
          <ConfirmedAction
            label={`Refund ${formatRupees(report.refundableAmount)}`}
            variant="outline"
            message="The rider gets this back, and the owner-pilot earns nothing for the booking."
            confirmLabel="Yes, refund"
            mutation={refundReport}
            input={input}
          />
        )}
        <ConfirmedAction
          label="Close report"
          variant="outline"
          message="The report leaves this list."
          confirmLabel="Yes, close"
          mutation={closeReport}
          input={input}
        />
      </Row>
    </Card>
  );
}

export function ReportList({ empty }) {
  const query = useListReportsQuery();
  return (
    <QueryList
      query={query}
      renderItem={(report) => <ReportCard report={report} />}
      empty={empty}
      refreshing={false}
      onRefresh={query.refetch}
    />
  );
}
