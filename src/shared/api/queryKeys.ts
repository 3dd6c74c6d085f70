/** React Query keys that more than one module reads or invalidates. Lists extend their prefix. */
export const queryKeys = {
  inspection: (id: string) => ['inspection', id] as const,
  inspectionLists: ['inspectionLists'] as const,
  sendProgress: (id: string) => ['sendProgress', id] as const,
  stations: ['stations'] as const,
  faultCodes: ['faultCodes'] as const,
  nearbyCars: ['nearbyCars'] as const,
};
