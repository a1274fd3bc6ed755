from math import exp, log
from random import Random

import numpy as np
import pytest
from scipy.differentiate import hessian
from scipy.stats import weibull_min

from beltround.analytics.life.sample import LifeSample
from beltround.analytics.life.weibull import Estimate, WeibullFit, fit_weibull
from tests.support import bearing_cage

Z_95 = 1.959964


def simulate_truncated_ages(seed, shape, scale, slot_count=300, site_age=2000, logged_days=400):
    """Return the failure, censored and entry ages of slots that are renewed on failure."""
    random, start = Random(seed), site_age - logged_days
    failures, censored, entries = [], [], []
    for _ in range(slot_count):
        installed = 0
        while (ended := installed + random.weibullvariate(scale, shape)) < site_age:
            if ended >= start:
                failures.append(ended - installed)
                entries.append(start - installed)
            installed = ended
        censored.append(site_age - installed)
        entries.append(start - installed)
    return failures, censored, entries


def test_reproduces_the_published_bearing_cage_fit():
    sample = LifeSample.build(bearing_cage.FAILURE_HOURS, bearing_cage.SURVIVOR_HOURS)
    fit = fit_weibull(sample)
    assert len(sample.exit_ages) == 1703
    assert round(fit.shape.value, 4) == bearing_cage.PUBLISHED_SHAPE
    assert round(fit.scale.value) == bearing_cage.PUBLISHED_SCALE
    assert round(fit.b10.value) == bearing_cage.PUBLISHED_B10


def test_intervals_match_the_numerical_hessian_of_scipy_densities():
    failure_ages, censored_ages, entry_ages = simulate_truncated_ages(1, shape=1.6, scale=900)

    def calculate_cost(parameters):
        shape, b10 = np.exp(parameters)[..., np.newaxis]
        life = weibull_min(shape, scale=b10 / (-log(0.9)) ** (1 / shape))
        return -(
            life.logpdf(failure_ages).sum(axis=-1)
            + life.logsf(censored_ages).sum(axis=-1)
            - life.logsf(entry_ages).sum(axis=-1)
        )

    fit = fit_weibull(LifeSample.build(failure_ages, censored_ages, entry_ages))
    optimum = np.log([fit.shape.value, fit.b10.value])
    errors = np.sqrt(np.diag(np.linalg.inv(hessian(calculate_cost, optimum).ddf)))
    for estimate, error in zip([fit.shape, fit.b10], errors, strict=True):
        expected = [estimate.value * exp(sign * Z_95 * error) for sign in (-1, 1)]
        assert [estimate.lower, estimate.upper] == pytest.approx(expected, rel=1e-4)


def test_intervals_cover_the_true_parameters_about_95_times_in_100():
    shape, scale = 1.1, 1364
    truths = {"shape": shape, "scale": scale, "b10": weibull_min.ppf(0.1, shape, scale=scale)}
    fits = [
        fit_weibull(LifeSample.build(*simulate_truncated_ages(seed, shape, scale)))
        for seed in range(1000)
    ]
    for name, truth in truths.items():
        estimates = [getattr(fit, name) for fit in fits]
        covered_count = sum(item.lower <= truth <= item.upper for item in estimates)
        assert 0.92 <= covered_count / len(fits) <= 0.98, name


def test_life_of_zero_days_counts_as_half_a_day():
    fit = fit_weibull(LifeSample.build([0, 30, 80, 90, 200], [0, 300]))
    assert fit == fit_weibull(LifeSample.build([0.5, 30, 80, 90, 200], [0.5, 300]))


@pytest.mark.parametrize(
    ("failures", "censored", "entries"),
    [
        pytest.param([], [100], [], id="no failures"),
        pytest.param([300] * 5, [10, 300], [], id="every failure at the greatest age"),
        pytest.param([100, 200, 300], [400], [100, 200, 300, 400], id="no observed time"),
    ],
)
def test_gives_no_fit_when_the_likelihood_has_no_maximum(failures, censored, entries):
    assert fit_weibull(LifeSample.build(failures, censored, entries)) is None


def test_expected_failures_are_conditional_on_each_age():
    fit = WeibullFit(Estimate(2, 2, 2), Estimate(1000, 1000, 1000), Estimate(325, 325, 325))
    # (90 / 1000)^2 for a new roller, and 1.09^2 - 1 for one aged 1,000 days.
    expected = (1 - exp(-0.0081)) + (1 - exp(-0.1881))
    assert fit.calculate_expected_failures(np.array([0.0, 1000.0]), 90) == pytest.approx(expected)
