function findInsertionIndex (sortedItems, item, compareItems) {
  let startIndex = 0
  let endIndex = sortedItems.length
  while (startIndex < endIndex) {
    const middleIndex = (startIndex + endIndex) >>> 1
    if (compareItems(sortedItems[middleIndex], item) <= 0) startIndex = middleIndex + 1
    else endIndex = middleIndex
  }
  return startIndex
}

/**
 * Returns sortItems(items), which returns a sorted copy. Items of the previous call keep their order and only the
 * new ones are compared, so an item must be an immutable object.
 */
export function createIncrementalSorter (compareItems) {
  let sortedItems = []

  return function sortItems (items) {
    const newItems = new Set(items)
    sortedItems = sortedItems.filter(item => newItems.delete(item))
    if (newItems.size > sortedItems.length) {
      sortedItems = [...items].sort(compareItems)
    } else {
      for (const item of newItems) sortedItems.splice(findInsertionIndex(sortedItems, item, compareItems), 0, item)
    }
    return sortedItems
  }
}
