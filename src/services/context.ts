import { createContext, use } from 'react';

import type { AdsService } from './ads';
import type { Analytics } from './analytics';
import type { FileExportService } from './fileExport';

export interface Services {
  ads: AdsService;
  analytics: Analytics;
  fileExport: FileExportService;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider.');
  return services;
}
