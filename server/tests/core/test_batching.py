import asyncio

from beltround.core.batching import MAX_BATCH_SIZE, Batcher


def submit_together(items):
    """Return each item's result or error, and the batches that were processed."""
    batches = []

    async def invert_numbers(numbers):
        batches.append(list(numbers))
        return [1 / number for number in numbers]

    async def submit_all():
        batcher = Batcher(invert_numbers)
        return await asyncio.gather(*map(batcher.submit, items), return_exceptions=True)

    return asyncio.run(submit_all()), batches


def test_processes_concurrent_items_as_one_batch():
    assert submit_together([1, 2, 4]) == ([1, 0.5, 0.25], [[1, 2, 4]])


def test_gives_an_error_to_the_items_of_its_batch_only():
    results, _ = submit_together([0] + [2] * MAX_BATCH_SIZE)
    assert {type(result) for result in results[:MAX_BATCH_SIZE]} == {ZeroDivisionError}
    assert results[MAX_BATCH_SIZE:] == [0.5]


def test_limits_the_batch_size():
    _, batches = submit_together([1] * (MAX_BATCH_SIZE + 1))
    assert [len(batch) for batch in batches] == [MAX_BATCH_SIZE, 1]
