from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def get_error(response):
    return response.status_code, response.json()["code"]


def run_in_parallel(function, count):
    """Call `function(index)` from `count` threads at the same moment, and return the results."""
    barrier = Barrier(count)

    def call_function(index):
        barrier.wait()
        return function(index)

    with ThreadPoolExecutor(count) as executor:
        return list(executor.map(call_function, range(count)))
