import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, Text } from 'react-native';
import { SearchResultList } from '../../src/ui/SearchResultList';
import { buildScrollEvent, createNodeMock, ROW_HEIGHT } from '../support/native-layout';

const results = Array.from({ length: 100 }, (_, index) => `result ${index}`);

function Results({ query }) {
  return (
    <SearchResultList
      query={query}
      data={results}
      keyExtractor={(result) => result}
      renderItem={({ item }) => <Text>{item}</Text>}
    />
  );
}

it('returns to the first result when the query changes', async () => {
  render(<Results query="r" />, { createNodeMock });
  await screen.findByText('result 0');
  fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), buildScrollEvent(50 * ROW_HEIGHT, 100 * ROW_HEIGHT));
  await screen.findByText('result 60');
  expect(screen.queryByText('result 0')).toBeNull();

  screen.rerender(<Results query="re" />);

  expect(await screen.findByText('result 0')).toBeOnTheScreen();
});
