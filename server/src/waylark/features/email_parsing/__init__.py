"""Turns a forwarded booking email into plans. No database, network or clock is used."""
