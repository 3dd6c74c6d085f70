import { randomUUID } from 'node:crypto';

import { z } from 'zod';

export const failureRuleSchema = z.strictObject({
  operation: z.enum(['sendSms', 'listRecords', 'getCar', 'postConclusion', 'sendMail']),
  /** Limits the rule to one phone number or car number, so that tests can run in parallel. */
  subject: z.string().optional(),
  /** The HTTP status of the response. Mail always fails with SMTP status 451. */
  status: z.int().min(400).max(599).default(503),
  text: z.string().default('The system is unavailable.'),
  /** How many requests fail. Without it, requests fail until the rule is removed. */
  count: z.int().positive().optional(),
});

export type FailureRule = z.infer<typeof failureRuleSchema>;

export class FailureRules {
  private readonly rulesById = new Map<string, FailureRule>();

  addRule(rule: FailureRule): string {
    const id = randomUUID();
    this.rulesById.set(id, { ...rule });
    return id;
  }

  removeRule(id: string): void {
    this.rulesById.delete(id);
  }

  /** Returns the first rule that matches the request, and decrements its `count`. */
  consumeRule(operation: FailureRule['operation'], subject?: string): FailureRule | undefined {
    for (const [id, rule] of this.rulesById) {
      if (rule.operation !== operation) continue;
      if (rule.subject !== undefined && rule.subject !== subject) continue;
      if (rule.count !== undefined) rule.count -= 1;
      if (rule.count === 0) this.removeRule(id);
      return rule;
    }
    return undefined;
  }
}
