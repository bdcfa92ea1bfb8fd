export const SPECIALIST_KINDS = ['insurance', 'veterinary'] as const;

export type SpecialistKind = (typeof SPECIALIST_KINDS)[number];

export type SpecialistChoice = SpecialistKind | 'none';
