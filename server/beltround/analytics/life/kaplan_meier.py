"""The Kaplan-Meier estimate of survival, with delayed entry."""

import numpy as np

from beltround.analytics.life.sample import FloatArray, LifeSample

# One failure among very few young lives would pull down the whole curve.
MIN_AT_RISK_COUNT = 10


def find_start_age(sample: LifeSample) -> float:
    """Return the first age at which enough lives are observed to start the estimate."""
    ages = np.concatenate([[0.0], np.unique(sample.entry_ages)])
    at_risk_counts = sample.count_at_risk(ages)
    return float(ages[np.argmax(at_risk_counts >= min(MIN_AT_RISK_COUNT, at_risk_counts.max()))])


def estimate_survival(sample: LifeSample, start_age: float, ages: FloatArray) -> FloatArray:
    """Return survival at `ages`, given survival to `start_age`. It is NaN outside the data."""
    failure_ages, failure_counts = np.unique(
        sample.failure_ages[sample.failure_ages >= start_age], return_counts=True
    )
    steps = np.cumprod(1 - failure_counts / sample.count_at_risk(failure_ages))
    survival = np.concatenate([[1.0], steps])[np.searchsorted(failure_ages, ages, side="right")]
    return np.where((ages >= start_age) & (ages <= sample.exit_ages[-1]), survival, np.nan)
