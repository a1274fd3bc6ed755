"""Part life: survival analysis of each part number."""
