import { type Customer, formatTaxId } from '@eixo/domain';
import { router } from 'expo-router';

import { Avatar, memoizeRow, Row, RowGroup, type RowProps } from '@/shared/ui';

export function describeCustomer(customer: Customer): RowProps {
  return {
    title: customer.name,
    subtitle: `${formatTaxId(customer.taxId)} · ${customer.city}`,
    leading: <Avatar name={customer.name} />,
  };
}

export const CustomerCard = memoizeRow(function CustomerCard({ customer }: { customer: Customer }) {
  return (
    <RowGroup>
      <Row {...describeCustomer(customer)} onPress={() => router.push(`/customers/${customer.id}`)} />
    </RowGroup>
  );
});
