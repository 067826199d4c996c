"""Fit the delay model from US Bureau of Transportation Statistics on-time data.

Prints the accuracy on flights after the holdout date, then refits on all data and writes the
coefficients. The input columns are listed in docs/flight-tracking.md.
"""

import argparse
import json
from pathlib import Path

import numpy as np
import pandas as pd
from scipy.optimize import minimize
from scipy.special import expit
from sklearn.linear_model import LogisticRegression
from sklearn.metrics import brier_score_loss, roc_auc_score
from sklearn.preprocessing import OneHotEncoder

from waylark.features.flights.delay_risk import MODEL_PATH, DelayModel

CATEGORY_COLUMNS = ["carrier", "arrival_airport", "month"]
# Shrinks the terms of airports with few flights toward the average.
INVERSE_REGULARIZATION = 0.02
HOURS = np.arange(24)
# Two daily harmonics: the flight sample is too small for 24 independent terms.
HOUR_BASIS = np.column_stack(
    [wave(2 * np.pi * HOURS * cycles / 24) for cycles in (1, 2) for wave in (np.sin, np.cos)]
)


def read_monthly_counts(path: Path) -> pd.DataFrame:
    counts = pd.read_csv(path).rename(columns={"airport": "arrival_airport"}).dropna()
    counts["date"] = pd.to_datetime(counts[["year", "month"]].assign(day=1))
    counts["completed"] = counts.arr_flights - counts.arr_cancelled - counts.arr_diverted
    return counts


def read_flights(path: Path) -> pd.DataFrame:
    flights = pd.read_csv(path).rename(columns={"destination": "arrival_airport"})
    flights["date"] = pd.to_datetime(flights.flight_date)
    flights["month"] = flights.date.dt.month
    flights["departure_hour"] %= 24
    return flights


def fit_category_terms(counts: pd.DataFrame) -> DelayModel:
    """Each row of counts becomes a late and an on-time example, weighted by its flights."""
    totals = counts.groupby(CATEGORY_COLUMNS, as_index=False)[["arr_del15", "completed"]].sum()
    encoder = OneHotEncoder()
    regression = LogisticRegression(C=INVERSE_REGULARIZATION, solver="newton-cholesky").fit(
        encoder.fit_transform(pd.concat([totals, totals])[CATEGORY_COLUMNS]),
        np.repeat([1, 0], len(totals)),
        sample_weight=np.concatenate([totals.arr_del15, totals.completed - totals.arr_del15]),
    )
    intercept = regression.intercept_[0]
    coefficients = iter(regression.coef_[0])
    groups = {}
    for column, categories in zip(CATEGORY_COLUMNS, encoder.categories_, strict=True):
        terms = pd.Series([next(coefficients) for _ in categories], index=categories)
        mean = np.average(totals[column].map(terms), weights=totals.completed)
        intercept += mean
        groups[column] = (terms - mean).round(3).to_dict()
    return DelayModel(intercept=round(intercept, 3), departure_hour={}, **groups)


def compute_logits(model: DelayModel, flights: pd.DataFrame) -> np.ndarray:
    columns = [*CATEGORY_COLUMNS, "departure_hour"]
    terms = [flights[column].map(getattr(model, column)).fillna(0) for column in columns]
    return np.asarray(model.intercept + sum(terms), dtype=float)


def fit_model(counts: pd.DataFrame, flights: pd.DataFrame) -> DelayModel:
    """The monthly counts have no hour, so its term is fitted on the flights' residuals."""
    model = fit_category_terms(counts)
    offsets = compute_logits(model, flights)
    hours, labels = flights.departure_hour.to_numpy(), flights.is_delayed.to_numpy()
    basis = HOUR_BASIS - HOUR_BASIS[hours].mean(axis=0)

    def compute_log_loss(weights: np.ndarray) -> float:
        logits = offsets + basis[hours] @ weights
        return float(np.mean(np.logaddexp(0, logits) - labels * logits))

    weights = minimize(compute_log_loss, np.zeros(basis.shape[1])).x
    model.departure_hour = dict(enumerate((basis @ weights).round(3).tolist()))
    return model


def print_accuracy(name: str, model: DelayModel, flights: pd.DataFrame, base_rate: float) -> None:
    labels, rates = flights.is_delayed, expit(compute_logits(model, flights))
    base_score = brier_score_loss(labels, np.full(len(labels), base_rate))
    print(
        f"{name}: {len(flights)} flights, AUC {roc_auc_score(labels, rates):.3f}, "
        f"Brier {brier_score_loss(labels, rates):.4f}, base-rate Brier {base_score:.4f}, "
        f"predicted {rates.mean():.1%} late, observed {labels.mean():.1%}"
    )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("monthly_counts", type=Path, help="counts by month, carrier and airport")
    parser.add_argument("flights", type=Path, help="a sample of single flights")
    parser.add_argument("evaluation_flights", type=Path, nargs="*", help="never used for fitting")
    parser.add_argument("--holdout-start", type=pd.Timestamp, default="2024-07-01")
    arguments = parser.parse_args()
    counts = read_monthly_counts(arguments.monthly_counts)
    flights = read_flights(arguments.flights)

    training_counts = counts[counts.date < arguments.holdout_start]
    model = fit_model(training_counts, flights[flights.date < arguments.holdout_start])
    base_rate = training_counts.arr_del15.sum() / training_counts.completed.sum()
    for path in (arguments.flights, *arguments.evaluation_flights):
        test_flights = read_flights(path)
        holdout = test_flights[test_flights.date >= arguments.holdout_start]
        print_accuracy(path.name, model, holdout, base_rate)

    MODEL_PATH.write_text(json.dumps(fit_model(counts, flights).model_dump(), indent=2) + "\n")


if __name__ == "__main__":
    main()
