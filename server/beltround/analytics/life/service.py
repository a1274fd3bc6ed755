"""Turns each part's ages into its life figures."""

from datetime import date
from math import ceil, inf, isnan
from typing import Any

import numpy as np
from sqlalchemy import select
from sqlalchemy.orm import Session

from beltround.analytics.life.kaplan_meier import estimate_survival, find_start_age
from beltround.analytics.life.queries import PartAges, load_part_ages
from beltround.analytics.life.sample import LifeSample
from beltround.analytics.life.schemas import (
    FailurePattern,
    FitStatus,
    PartLife,
    PartLifePage,
    SurvivalPoint,
)
from beltround.analytics.life.weibull import Estimate, WeibullFit, fit_weibull
from beltround.idlers.models import PartModel
from beltround.sites.models import SiteModel

MIN_FAILURE_COUNT = 5
FORECAST_DAYS = 90
CURVE_STEP_COUNT = 80


def list_part_lives(session: Session, site: SiteModel, today: date) -> PartLifePage:
    catalogue = {
        part.part_number: part
        for part in session.scalars(select(PartModel).where(PartModel.site_id == site.id))
    }
    items = [
        _analyse_part(part_number, ages, catalogue.get(part_number))
        for part_number, ages in load_part_ages(session, site, today).items()
    ]
    return PartLifePage(
        items=sorted(items, key=_get_sort_key),
        next_cursor=None,
        observation_start_date=site.observation_start_date,
        forecast_days=FORECAST_DAYS,
        min_failure_count=MIN_FAILURE_COUNT,
    )


def _analyse_part(part_number: str, ages: PartAges, part: PartModel | None) -> PartLife:
    rated_life_days = part.rated_life_days if part else ages.rated_life_days
    censored_ages = ages.preventive_ages + ages.running_ages + ages.archived_ages
    counts: dict[str, Any] = {
        "part_number": part_number,
        "item_number": part.item_number if part else None,
        "rated_life_days": rated_life_days,
        "failure_count": len(ages.failure_ages),
        "censored_count": len(censored_ages),
        "preventive_count": len(ages.preventive_ages),
        "running_count": len(ages.running_ages),
        "undated_count": ages.undated_count,
    }
    if len(ages.failure_ages) < MIN_FAILURE_COUNT:
        return PartLife(**counts, status=FitStatus.TOO_FEW_FAILURES)
    sample = LifeSample.build(ages.failure_ages, censored_ages, ages.entry_ages)
    fit = fit_weibull(sample)
    if fit is None:
        return PartLife(**counts, status=FitStatus.UNDETERMINED)

    expected_count = fit.calculate_expected_failures(
        np.asarray(ages.running_ages, float), FORECAST_DAYS
    )
    return PartLife(
        **counts,
        status=FitStatus.FITTED,
        shape=fit.shape.value,
        shape_interval=fit.shape,
        scale_days=fit.scale.value,
        scale_days_interval=fit.scale,
        b10_days=fit.b10.value,
        b10_days_interval=fit.b10,
        failure_pattern=_classify_shape(fit.shape),
        is_short_lived=2 * fit.b10.upper < rated_life_days,
        rated_life_survival=fit.calculate_survival(np.array([rated_life_days], float))[0],
        expected_failure_count=expected_count,
        expected_undated_failure_count=(
            expected_count * ages.undated_count / len(ages.running_ages)
            if ages.running_ages
            else None
        ),
        curve=_build_curve(sample, fit, rated_life_days),
    )


def _classify_shape(shape: Estimate) -> FailurePattern:
    if shape.upper < 1:
        return FailurePattern.EARLY_LIFE
    return FailurePattern.WEAR_OUT if shape.lower > 1 else FailurePattern.UNCLEAR


def _build_curve(sample: LifeSample, fit: WeibullFit, rated_life_days: int) -> list[SurvivalPoint]:
    step_days = ceil(max(sample.exit_ages[-1], rated_life_days) / CURVE_STEP_COUNT)
    ages = np.arange(CURVE_STEP_COUNT + 1, dtype=np.float64) * step_days
    # The data says nothing about earlier ages, so the estimate starts from the fitted curve.
    start_age = find_start_age(sample)
    start_survival = fit.calculate_survival(np.array([start_age]))
    observed = start_survival * estimate_survival(sample, start_age, ages)
    rows = zip(
        ages.tolist(),
        fit.calculate_survival(ages).round(4).tolist(),
        observed.round(4).tolist(),
        strict=True,
    )
    return [
        SurvivalPoint(age_days=age, fitted=fitted, observed=None if isnan(value) else value)
        for age, fitted, value in rows
    ]


def _get_sort_key(item: PartLife) -> tuple[float, int, str]:
    ratio = inf if item.b10_days is None else item.b10_days / item.rated_life_days
    return ratio, -item.failure_count, item.part_number
