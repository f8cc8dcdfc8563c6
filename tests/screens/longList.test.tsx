import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import LongList from '@/components/layout/LongList';

const draw = (data) => <LongList data={data} renderItem={({ item }) => <Text>{item}</Text>} />;

// A phone reports layouts a moment later, as when a search has narrowed the list meanwhile.
test('a row may report its size after the list has lost it', async () => {
  await render(draw(['Ant', 'Bee', 'Cat']));
  const { onLayout } = screen.getByText('Cat').parent.props;
  await screen.rerender(draw(['Ant']));
  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 80 } } })).not.toThrow();
  expect(screen.queryByText('Cat')).toBeNull();
  await screen.unmount();
});
