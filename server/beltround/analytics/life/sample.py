"""The input of survival analysis: right-censored, left-truncated lives."""

from dataclasses import dataclass
from typing import Self

import numpy as np
from numpy.typing import ArrayLike, NDArray

FloatArray = NDArray[np.float64]

# The logarithm of a life of zero days is undefined.
MIN_LIFE_DAYS = 0.5


@dataclass(frozen=True)
class LifeSample:
    """Sorted ages. Neither estimator needs to know which entry belongs to which exit."""

    failure_ages: FloatArray
    exit_ages: FloatArray
    """The last observed age of every life, failed or censored."""
    entry_ages: FloatArray
    """The age at which observation began, for the lives that were already running then."""

    @classmethod
    def build(
        cls, failure_ages: ArrayLike, censored_ages: ArrayLike, entry_ages: ArrayLike = ()
    ) -> Self:
        failures = np.maximum(np.asarray(failure_ages, float), MIN_LIFE_DAYS)
        censored = np.maximum(np.asarray(censored_ages, float), MIN_LIFE_DAYS)
        entries = np.asarray(entry_ages, float)
        return cls(
            failure_ages=np.sort(failures),
            exit_ages=np.sort(np.concatenate([failures, censored])),
            entry_ages=np.sort(entries[entries > 0]),
        )

    def count_at_risk(self, ages: FloatArray) -> NDArray[np.intp]:
        """Count the lives under observation at each age. Entry and exit days are included."""
        not_entered = len(self.entry_ages) - np.searchsorted(self.entry_ages, ages, side="right")
        return len(self.exit_ages) - not_entered - np.searchsorted(self.exit_ages, ages)
