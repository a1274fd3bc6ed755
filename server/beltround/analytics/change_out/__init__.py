"""The rollers to change at a shutdown, and their bulk replacement."""
