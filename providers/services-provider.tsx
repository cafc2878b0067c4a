import { createContext, type PropsWithChildren, type ReactNode } from 'react';

import { useRequiredContext } from '@/providers/required-context';
import type { ServiceContext } from '@/services/service-context';

const ServicesContext = createContext<ServiceContext | null>(null);

type ServicesProviderProps = PropsWithChildren<{ services: ServiceContext }>;

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactNode {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): ServiceContext {
  return useRequiredContext(ServicesContext, 'ServicesProvider');
}
