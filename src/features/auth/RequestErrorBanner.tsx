import { Banner } from '@/components/Banner';

import { useErrorMessage } from './useErrorMessage';

export function RequestErrorBanner({ error }: { error: Error | null }) {
  const getErrorMessage = useErrorMessage();
  return error && <Banner tone="warning" icon="alert-circle" message={getErrorMessage(error)} />;
}
