"""Stage 3: dates, times, prices, codes and places found in text."""
