import type { ReactNode } from 'react';

import { Pill } from '@/components/ui/pill';
import { getExpiry } from '@/lib/document-expiry';
import { formatExpiry } from '@/lib/format/documents';
import type { DocumentFields } from '@/lib/schemas/document';
import { useFormat } from '@/providers/format-provider';

/** Days left; flagged once the document has expired or is within its notice period. */
export function ExpiryPill({ document }: { document: DocumentFields }): ReactNode {
  const { t, today } = useFormat();
  const expiry = getExpiry(document, today);
  const label = formatExpiry(expiry, t);
  return expiry.status === 'valid' ? (
    <Pill tone="green" label={label} />
  ) : (
    <Pill tone="red" icon="alert-circle" label={label} />
  );
}
