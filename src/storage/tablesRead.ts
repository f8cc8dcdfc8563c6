import type { KyselyPlugin, OperationNode, TableNode } from 'kysely';

function collectTables(node: unknown, tables: Set<string>): void {
  if (typeof node !== 'object' || !node) return;
  const { kind } = node as OperationNode;
  if (kind === 'TableNode') tables.add((node as TableNode).table.identifier.name);
  else if (kind !== 'ValueNode') Object.values(node).forEach((part) => collectTables(part, tables));
}

/** Notes which tables a read touches. Raw SQL must name its tables through `sql.table`. */
export function recordTablesInto(tables: Set<string>): KyselyPlugin {
  return {
    transformQuery({ node }) {
      collectTables(node, tables);
      return node;
    },
    transformResult: async ({ result }) => result
  };
}
