"""Importing this module registers every table in `SQLModel.metadata`."""

# The naming convention in chalkline.database applies only to tables defined after it.
import chalkline.accounts.models
import chalkline.database
import chalkline.feed.models
import chalkline.feedback.models
import chalkline.imports.models
import chalkline.matches.models  # noqa: F401
