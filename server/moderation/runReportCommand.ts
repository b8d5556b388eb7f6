import type { Selectable } from 'kysely';
import type { Database, Tables } from '../database/tables';
import { commitWithRetries, type CommitContext } from '../sync/runTransaction';
import { removeContent } from './removeContent';

const USAGE = 'Usage: npm run reports -- list | close <id> | remove <id>';

/** Escapes control and formatting characters, which a terminal would interpret. */
function escapeForTerminal(text: string): string {
  return text.replace(
    /[\p{Cc}\p{Cf}]/gu,
    character => `\\u{${character.codePointAt(0)?.toString(16)}}`,
  );
}

async function describeOpenReports(database: Database): Promise<string> {
  const reports = await database
    .selectFrom('reports')
    .innerJoin('accounts as author', 'author.id', 'reports.authorId')
    .leftJoin('accounts as reporter', 'reporter.id', 'reports.reporterId')
    .selectAll('reports')
    .select(['author.email as authorEmail', 'reporter.email as reporterEmail'])
    .where('reports.status', '=', 'open')
    .orderBy('reports.id')
    .execute();
  const descriptions = reports.map(report =>
    [
      `Report ${report.id}: ${report.targetKind}, ${report.reason}, ${report.createdAt}`,
      `  Author:   ${report.authorEmail}`,
      `  Reporter: ${report.reporterEmail ?? 'deleted account'}`,
      `  Text:     ${escapeForTerminal(report.text)}`,
    ].join('\n'),
  );
  return descriptions.join('\n\n') || 'No open reports.';
}

function readOpenReport(
  database: Database,
  reportId: number,
): Promise<Selectable<Tables['reports']>> {
  return database
    .selectFrom('reports')
    .selectAll()
    .where('id', '=', reportId)
    .where('status', '=', 'open')
    .executeTakeFirstOrThrow(
      () => new Error(`No open report has id ${reportId}.`),
    );
}

async function closeReport(
  database: Database,
  reportId: number,
): Promise<string> {
  const { id, targetKind } = await readOpenReport(database, reportId);
  await database
    .updateTable('reports')
    .set({ status: 'closed' })
    .where('id', '=', id)
    .execute();
  return `Closed report ${id} and kept the ${targetKind}.`;
}

async function removeReportedContent(
  context: CommitContext,
  reportId: number,
): Promise<string> {
  const { authorId, targetKind, targetId } = await readOpenReport(
    context.database,
    reportId,
  );
  await commitWithRetries(context, authorId, async transaction => {
    await removeContent(transaction, { kind: targetKind, id: targetId });
    await transaction.database
      .updateTable('reports')
      .set({ status: 'removed' })
      .where(({ and }) => and({ targetKind, targetId, status: 'open' }))
      .execute();
  });
  return `Removed the ${targetKind} and closed its reports.`;
}

/** Runs an operator's command and resolves to its output. Rejects for invalid `commandArguments`. */
export async function runReportCommand(
  context: CommitContext,
  commandArguments: readonly string[],
): Promise<string> {
  const [command, ...operands] = commandArguments;
  const hasReportId = operands.length === 1 && /^\d{1,15}$/.test(operands[0]);
  if (command === 'list' && operands.length === 0) {
    return describeOpenReports(context.database);
  }
  if (command === 'close' && hasReportId) {
    return closeReport(context.database, Number(operands[0]));
  }
  if (command === 'remove' && hasReportId) {
    return removeReportedContent(context, Number(operands[0]));
  }
  throw new Error(USAGE);
}
