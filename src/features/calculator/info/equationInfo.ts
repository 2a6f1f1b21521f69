import type { EquationId } from '@/domain/types';
import type en from '@/i18n/locales/en.json';

export interface Reference {
  citation: string;
  url?: string;
}

interface EquationInfo {
  /** Display lines. `^[…]` is an exponent, and `{{name}}` is a key of `info.formula`. */
  formula: string[];
  /** Constants that depend on sex. */
  constants?: { female: string; male: string };
  limits: (keyof typeof en.info.limitTexts)[];
  references: Reference[];
}

function createReference(citation: string, doi: string): Reference {
  return { citation, url: `https://doi.org/${doi}` };
}

const INKER_2021 = createReference(
  'Inker LA et al. N Engl J Med 2021;385:1737–1749',
  '10.1056/NEJMoa2102953',
);
const KDIGO_2024 = createReference(
  'KDIGO 2024 CKD guideline. Kidney Int 2024;105(4S):S117–S314',
  '10.1016/j.kint.2023.10.018',
);

export const EQUATION_INFO: Record<EquationId, EquationInfo> = {
  ckdepi2021cr: {
    formula: [
      '142 × min(Scr/κ, 1)^[α]',
      '× max(Scr/κ, 1)^[−1.200]',
      '× 0.9938^[{{age}}]',
      '× 1.012 {{ifFemale}}',
    ],
    constants: { female: 'κ = 0.7; α = −0.241', male: 'κ = 0.9; α = −0.302' },
    limits: ['creatinine', 'earlyStages'],
    references: [INKER_2021, KDIGO_2024],
  },
  ckdepi2021crcys: {
    formula: [
      '135 × min(Scr/κ, 1)^[α]',
      '× max(Scr/κ, 1)^[−0.544]',
      '× min(Scys/0.8, 1)^[−0.323]',
      '× max(Scys/0.8, 1)^[−0.778]',
      '× 0.9961^[{{age}}]',
      '× 0.963 {{ifFemale}}',
    ],
    constants: { female: 'κ = 0.7; α = −0.219', male: 'κ = 0.9; α = −0.144' },
    limits: ['creatinine', 'cystatin', 'earlyStages'],
    references: [INKER_2021, KDIGO_2024],
  },
  ckdepi2012cys: {
    formula: [
      '133 × min(Scys/0.8, 1)^[−0.499]',
      '× max(Scys/0.8, 1)^[−1.328]',
      '× 0.996^[{{age}}]',
      '× 0.932 {{ifFemale}}',
    ],
    limits: ['cystatin', 'earlyStages'],
    references: [
      createReference('Inker LA et al. N Engl J Med 2012;367:20–29', '10.1056/NEJMoa1114248'),
      KDIGO_2024,
    ],
  },
  ckdepi2009cr: {
    formula: [
      '141 × min(Scr/κ, 1)^[α]',
      '× max(Scr/κ, 1)^[−1.209]',
      '× 0.993^[{{age}}]',
      '× 1.018 {{ifFemale}}',
      '× 1.159 {{ifBlack}}',
    ],
    constants: { female: 'κ = 0.7; α = −0.329', male: 'κ = 0.9; α = −0.411' },
    limits: ['creatinine', 'raceFactor', 'europe', 'earlyStages'],
    references: [
      createReference(
        'Levey AS et al. Ann Intern Med 2009;150:604–612',
        '10.7326/0003-4819-150-9-200905050-00006',
      ),
      KDIGO_2024,
    ],
  },
  mdrd: {
    formula: [
      '175 × Scr^[−1.154] × {{age}}^[−0.203]',
      '× 0.742 {{ifFemale}}',
      '× 1.212 {{ifBlack}}',
    ],
    limits: ['creatinine', 'mdrd', 'raceFactor', 'earlyStages'],
    references: [
      createReference(
        'Levey AS et al. Ann Intern Med 2006;145:247–254',
        '10.7326/0003-4819-145-4-200608150-00004',
      ),
      KDIGO_2024,
    ],
  },
  cockcroftGault: {
    formula: ['(140 − {{age}}) × {{weight}} (kg)', '÷ (72 × Scr)', '× 0.85 {{ifFemale}}'],
    limits: ['creatinine', 'obesity'],
    references: [
      createReference('Cockcroft DW, Gault MH. Nephron 1976;16:31–41', '10.1159/000180580'),
    ],
  },
  mayo: {
    formula: [
      'exp(1.911 + 5.249/Scr',
      '− 2.114/Scr^[2]',
      '− 0.00686 × {{age}}',
      '− 0.205 {{ifFemale}})',
    ],
    limits: ['creatinine', 'mayo', 'earlyStages'],
    references: [
      {
        citation: 'Rule AD et al. Ann Intern Med 2004;141:929–937',
        url: 'https://pubmed.ncbi.nlm.nih.gov/15611490/',
      },
      KDIGO_2024,
    ],
  },
  bmi: {
    formula: ['{{weight}} (kg) ÷ {{height}} (m)^[2]'],
    limits: ['bmi'],
    references: [{ citation: 'WHO Technical Report Series 894, 2000' }],
  },
  bsa: {
    formula: ['√({{height}} (cm) × {{weight}} (kg) ÷ 3600)'],
    limits: ['bsa'],
    references: [
      createReference('Mosteller RD. N Engl J Med 1987;317:1098', '10.1056/NEJM198710223171717'),
    ],
  },
};
