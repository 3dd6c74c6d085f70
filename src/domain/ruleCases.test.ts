import { buildInspection, buildPhoto } from '@dev/testing/sampleData';

import ruleCases from '../../server/tests/rule_cases.json';
import { isValidCarNumber } from './carNumber';
import { findContradictions, validateRepairType } from './decision';
import { validateFinding } from './finding';

describe('the rule cases shared with the server', () => {
  test.each(ruleCases.carNumbers)(
    'car number "$number" is valid: $isValid',
    ({ number, isValid }) => {
      expect(isValidCarNumber(number)).toBe(isValid);
    },
  );

  test.each(ruleCases.findings)('finding: $name', (ruleCase) => {
    const [finding] = buildInspection().findings;
    const errors = validateFinding({
      ...finding,
      report: ruleCase.isExtra ? null : finding.report,
      draftVerdict: ruleCase.verdict,
      text: ruleCase.text,
      description: ruleCase.description,
      templates: ruleCase.templates,
      readings: Object.fromEntries(
        Object.entries(ruleCase.measurements).map(([id, value]) => [id, String(value)]),
      ),
      photos: Array.from({ length: ruleCase.photoCount }, () => buildPhoto('inspection')),
    });

    expect(new Set(errors.map(({ code }) => code))).toEqual(new Set(ruleCase.expectedErrors));
  });

  test.each(ruleCases.decisions)(
    'decision: $transferVerdict, $action, $assignedRepairType to $newRepairType',
    (ruleCase) => {
      const [expectedError = null] = ruleCase.expectedErrors;

      expect(validateRepairType(ruleCase, ruleCase.assignedRepairType)).toBe(expectedError);
    },
  );

  test.each(ruleCases.contradictions)(
    'contradictions: $transferVerdict, $action, faults $hasFaults',
    (ruleCase) => {
      expect(new Set(findContradictions(ruleCase, ruleCase.hasFaults))).toEqual(
        new Set(ruleCase.expectedContradictions),
      );
    },
  );
});
