"""Fits a two-parameter Weibull distribution by maximum likelihood.

With cumulative hazard H(t) = (t / scale) ** shape and hazard h(t), the log-likelihood is

    sum(log h(failure_age)) - sum(H(exit_age)) + sum(H(entry_age)).

For a given shape the best scale has a closed form, so the search has one dimension.
"""

from dataclasses import dataclass
from math import exp, log, sqrt
from statistics import NormalDist
from typing import NamedTuple

import numpy as np
import scipy

from beltround.analytics.life.sample import FloatArray, LifeSample

CONFIDENCE_LEVEL = 0.95
# An optimum at either bound means that the likelihood has no maximum.
MIN_SHAPE, MAX_SHAPE = 0.05, 50.0
BOUND_TOLERANCE = 1e-3
# Past this, an interval spans more than 17 orders of magnitude, and carries no information.
MAX_LOG_STANDARD_ERROR = 10.0

_Z_SCORE = NormalDist().inv_cdf((1 + CONFIDENCE_LEVEL) / 2)
_LOG_B10_HAZARD = log(-log(0.9))


class Estimate(NamedTuple):
    value: float
    lower: float
    upper: float


@dataclass(frozen=True)
class WeibullFit:
    shape: Estimate
    scale: Estimate
    b10: Estimate

    def calculate_survival(self, ages: FloatArray) -> FloatArray:
        return np.exp(-self._calculate_hazard(ages))

    def calculate_expected_failures(self, ages: FloatArray, horizon_days: int) -> float:
        """Sum each unit's probability of failing within the horizon, given its present age."""
        added_hazard = self._calculate_hazard(ages + horizon_days) - self._calculate_hazard(ages)
        return float(-np.expm1(-added_hazard).sum())

    def _calculate_hazard(self, ages: FloatArray) -> FloatArray:
        return (ages / self.scale.value) ** self.shape.value


class _Exposure:
    """Distinct exit ages weighted by their counts, and entry ages by their negated counts."""

    def __init__(self, sample: LifeSample) -> None:
        exits, exit_counts = np.unique(sample.exit_ages, return_counts=True)
        entries, entry_counts = np.unique(sample.entry_ages, return_counts=True)
        self._log_ages = np.log(np.concatenate([exits, entries]))
        self._weights = np.concatenate([exit_counts, -entry_counts])

    def sum_hazard(self, shape: float, log_scale: float, power: int = 0) -> float:
        """Return the net cumulative hazard, or its derivative of order `power` in `shape`."""
        offsets = self._log_ages - log_scale
        return float((self._weights * offsets**power * np.exp(shape * offsets)).sum())


def fit_weibull(sample: LifeSample) -> WeibullFit | None:
    """Return None when the sample does not determine the parameters."""
    failure_count = len(sample.failure_ages)
    if failure_count == 0 or sample.exit_ages.sum() <= sample.entry_ages.sum():
        return None
    exposure = _Exposure(sample)
    mean_log_failure_age = float(np.log(sample.failure_ages).mean())
    # Measuring ages against the greatest keeps their powers from overflowing.
    log_max_age = log(sample.exit_ages[-1])

    def get_best_log_scale(shape: float) -> float:
        hazard = max(exposure.sum_hazard(shape, log_max_age), np.finfo(float).tiny)
        return log_max_age + (log(hazard) - log(failure_count)) / shape

    def calculate_cost(log_shape: float) -> float:
        """Return the negative log-likelihood per failure, without its constant terms."""
        shape = exp(log_shape)
        return -log_shape - shape * (mean_log_failure_age - get_best_log_scale(shape))

    bounds = (log(MIN_SHAPE), log(MAX_SHAPE))
    # SciPy loads `optimize` on first use, which spares the worker and the CLI 35 MiB.
    result = scipy.optimize.minimize_scalar(calculate_cost, bounds=bounds, options={"xatol": 1e-9})
    if min(abs(result.x - bound) for bound in bounds) < BOUND_TOLERANCE:
        return None
    shape = exp(result.x)
    return _add_intervals(exposure, failure_count, shape, get_best_log_scale(shape))


def _add_intervals(
    exposure: _Exposure, failure_count: int, shape: float, log_scale: float
) -> WeibullFit | None:
    """Add Wald intervals on the log scale, from the observed information of (shape, log_scale)."""
    shape_information = failure_count / shape**2 + exposure.sum_hazard(shape, log_scale, 2)
    cross_information = -shape * exposure.sum_hazard(shape, log_scale, 1)
    scale_information = failure_count * shape**2
    determinant = shape_information * scale_information - cross_information**2
    if not determinant > 0:
        return None

    def build_estimate(log_value: float, by_shape: float, by_log_scale: float) -> Estimate | None:
        """Apply the delta method; the `by_` parameters are the derivatives of `log_value`."""
        variance = (
            by_shape**2 * scale_information
            - 2 * by_shape * by_log_scale * cross_information
            + by_log_scale**2 * shape_information
        ) / determinant
        if sqrt(variance) > MAX_LOG_STANDARD_ERROR:
            return None
        margin = _Z_SCORE * sqrt(variance)
        return Estimate(exp(log_value), exp(log_value - margin), exp(log_value + margin))

    shape_estimate = build_estimate(log(shape), 1 / shape, 0)
    scale = build_estimate(log_scale, 0, 1)
    b10 = build_estimate(log_scale + _LOG_B10_HAZARD / shape, -_LOG_B10_HAZARD / shape**2, 1)
    return WeibullFit(shape_estimate, scale, b10) if shape_estimate and scale and b10 else None
