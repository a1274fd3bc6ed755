"""Hours in service of 1,703 bearing cages, and their published Weibull fit.

Source: Abernethy and others, Weibull Analysis Handbook (1983).
"""

FAILURE_HOURS = [230, 334, 423, 990, 1009, 1510]
SURVIVOR_COUNTS_BY_HOURS = {
    50: 288,
    150: 148,
    250: 124,
    350: 111,
    450: 106,
    550: 99,
    650: 110,
    750: 114,
    850: 119,
    950: 127,
    1050: 123,
    1150: 93,
    1250: 47,
    1350: 41,
    1450: 27,
    1550: 11,
    1650: 6,
    1850: 1,
    2050: 2,
}
SURVIVOR_HOURS = [hours for hours, count in SURVIVOR_COUNTS_BY_HOURS.items() for _ in range(count)]

PUBLISHED_SHAPE, PUBLISHED_SCALE, PUBLISHED_B10 = 2.0353, 11_792, 3_903
