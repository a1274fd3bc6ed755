import numpy as np
import pytest
from scipy.stats import CensoredData, ecdf

from beltround.analytics.life.kaplan_meier import estimate_survival, find_start_age
from beltround.analytics.life.sample import LifeSample
from tests.support import bearing_cage


def test_matches_scipy_without_truncation():
    failures, survivors = bearing_cage.FAILURE_HOURS, bearing_cage.SURVIVOR_HOURS
    ages = np.arange(0.0, 2050, 10)
    expected = ecdf(CensoredData(uncensored=failures, right=survivors)).sf.evaluate(ages)
    survival = estimate_survival(LifeSample.build(failures, survivors), 0, ages)
    assert survival == pytest.approx(expected)


def test_life_is_not_at_risk_before_its_entry():
    # Two of the five lives enter at 15: three are at risk at age 10, and four at age 20.
    sample = LifeSample.build([10, 20], [30, 30, 30], entry_ages=[15, 15])
    survival = estimate_survival(sample, 0, np.array([9.0, 10.0, 20.0]))
    assert survival == pytest.approx([1, 2 / 3, 2 / 3 * 3 / 4])


def test_is_undefined_outside_the_observed_ages():
    sample = LifeSample.build([120], [200], entry_ages=[100, 100])
    survival = estimate_survival(sample, 100, np.array([99.0, 100.0, 200.0, 201.0]))
    assert np.isnan(survival).tolist() == [True, False, False, True]


def test_starts_once_ten_lives_are_at_risk():
    sample = LifeSample.build([5], [500] * 12, entry_ages=range(100, 112))
    assert find_start_age(sample) == 109
