"""Stage 4 for machine-readable sources: schema.org, iCalendar and Wallet passes."""
