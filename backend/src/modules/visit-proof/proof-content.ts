// The content of a proof of visit. visit-proof.service.ts builds it, and render-proof.ts draws it.

export type ProofOutcome = 'completed' | 'failed' | 'cancelled' | 'unfinished';

export interface ProofFigure {
  label: string;
  value: string;
  caption: string;
}

export type ProofEntry =
  | { type: 'text'; label: string; text: string }
  | { type: 'signature'; label: string; path: string }
  | { type: 'photos'; label: string; mediaIds: string[] };

export interface ProofSection {
  title: string;
  entries: ProofEntry[];
}

export interface ProofContent {
  companyName: string;
  taskNumber: number;
  taskTitle: string;
  outcome: ProofOutcome;
  figures: ProofFigure[];
  sections: ProofSection[];
  footer: string;
}
