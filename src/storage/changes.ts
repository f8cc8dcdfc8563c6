import type { KyselyPlugin, OperationNode, TableNode } from 'kysely';

type Listener = (tables: Set<string>) => void;

const listeners = new Set<Listener>();

function collectTables(node: unknown, tables: Set<string>): void {
  if (typeof node !== 'object' || !node) return;
  const { kind } = node as OperationNode;
  if (kind === 'TableNode') tables.add((node as TableNode).table.identifier.name);
  else if (kind !== 'ValueNode') Object.values(node).forEach((part) => collectTables(part, tables));
}

/** Notes which tables a read touches, so that it can run again when one of them is written. */
export function recordTablesInto(tables: Set<string>): KyselyPlugin {
  return {
    transformQuery({ node }) {
      collectTables(node, tables);
      return node;
    },
    transformResult: async ({ result }) => result
  };
}

export function subscribeToWrites(listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function announceWrite(tables: Set<string>): void {
  if (tables.size) listeners.forEach((listener) => listener(tables));
}
