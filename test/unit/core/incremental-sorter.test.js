import fc from 'fast-check'

import { createIncrementalSorter } from '#core/list/incremental-sorter.js'

const compareValues = (first, second) => first.value - second.value
const createItems = values => values.map(value => ({ value }))

test('sorts after any sequence of removals and additions', () => {
  const changesArbitrary = fc.array(fc.record({ removedCount: fc.nat(5), addedValues: fc.array(fc.nat(20)) }))

  fc.assert(fc.property(changesArbitrary, changes => {
    const sortItems = createIncrementalSorter(compareValues)
    let items = []
    for (const { removedCount, addedValues } of changes) {
      items = [...items.slice(removedCount), ...createItems(addedValues)]
      expect(sortItems(items)).toEqual([...items].sort(compareValues))
    }
  }))
})

test('compares one new item with a logarithmic number of others', () => {
  const compareItems = jest.fn(compareValues)
  const sortItems = createIncrementalSorter(compareItems)
  const items = createItems([...Array(1000).keys()])
  sortItems(items)
  compareItems.mockClear()

  sortItems([...items, { value: 500 }])

  expect(compareItems.mock.calls.length).toBeLessThanOrEqual(10)
})

test('leaves an earlier result unchanged', () => {
  const sortItems = createIncrementalSorter(compareValues)
  const items = createItems([3, 1])
  const earlierResult = sortItems(items)

  sortItems([...items, { value: 2 }])

  expect(earlierResult).toEqual(createItems([1, 3]))
})
