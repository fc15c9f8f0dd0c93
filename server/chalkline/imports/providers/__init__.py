"""Provider formats. This package imports kloppy, so only the Celery worker imports it."""
