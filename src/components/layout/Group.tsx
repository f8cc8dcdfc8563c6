import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

/** A card of rows with hairlines between them. */
export default function Group({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children) as { key: string }[];
  if (!rows.length) return null;
  return (
    <View className="overflow-hidden rounded-lg bg-card">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row as ReactNode}
        </Fragment>
      ))}
    </View>
  );
}
