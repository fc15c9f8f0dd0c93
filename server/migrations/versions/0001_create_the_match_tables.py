"""Create the match tables"""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "competitions",
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("country", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("season_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("season_label", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "coverage_level",
            sa.Enum("full", "basic", name="coveragelevel", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("source", sa.Enum("feed", "import", name="datasource", native_enum=False, length=32), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_competitions")),
    )
    op.create_table(
        "poller_lease",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("holder_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_poller_lease")),
    )
    op.create_table(
        "revision_counter",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_revision_counter")),
    )
    op.create_table(
        "teams",
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("short_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("colour_hex", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("search_text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_teams")),
    )
    op.create_table(
        "matches",
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "live",
                "halftime",
                "finished",
                "postponed",
                name="matchstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("minute", sa.Integer(), nullable=True),
        sa.Column("period", sa.Integer(), nullable=True),
        sa.Column("home_score", sa.Integer(), nullable=False),
        sa.Column("away_score", sa.Integer(), nullable=False),
        sa.Column("home_shootout_score", sa.Integer(), nullable=True),
        sa.Column("away_shootout_score", sa.Integer(), nullable=True),
        sa.Column("last_event_seq", sa.Integer(), nullable=False),
        sa.Column("home_share_by_minute", sa.JSON(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("source", sa.Enum("feed", "import", name="datasource", native_enum=False, length=32), nullable=False),
        sa.Column("competition_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("season_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("season_label", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("kickoff_utc", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("venue", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("home_team_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("away_team_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("coordinates_normalized", sa.Boolean(), nullable=False),
        sa.Column("log_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("lineup_version", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("is_backfilled", sa.Boolean(), nullable=False),
        sa.Column("is_sync_due", sa.Boolean(), nullable=False),
        sa.Column("synced_signature", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("feed_event_seq", sa.Integer(), nullable=True),
        sa.Column("feed_synced_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(["away_team_id"], ["teams.id"], name=op.f("fk_matches_away_team_id_teams")),
        sa.ForeignKeyConstraint(
            ["competition_id"], ["competitions.id"], name=op.f("fk_matches_competition_id_competitions")
        ),
        sa.ForeignKeyConstraint(["home_team_id"], ["teams.id"], name=op.f("fk_matches_home_team_id_teams")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_matches")),
    )
    with op.batch_alter_table("matches", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_matches_home_team_id_away_team_id_kickoff_utc"),
            ["home_team_id", "away_team_id", "kickoff_utc"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_matches_away_team_id_kickoff_utc"), ["away_team_id", "kickoff_utc"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_matches_competition_id_kickoff_utc"), ["competition_id", "kickoff_utc"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_matches_home_team_id_kickoff_utc"), ["home_team_id", "kickoff_utc"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_matches_is_sync_due_kickoff_utc"), ["is_sync_due", "kickoff_utc"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_matches_kickoff_utc"), ["kickoff_utc"], unique=False)
        batch_op.create_index(batch_op.f("ix_matches_revision"), ["revision"], unique=False)
        batch_op.create_index(batch_op.f("ix_matches_status_kickoff_utc"), ["status", "kickoff_utc"], unique=False)

    op.create_table(
        "events",
        sa.Column("match_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("seq", sa.Integer(), nullable=False),
        sa.Column("event_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("is_latest", sa.Boolean(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("period", sa.Integer(), nullable=False),
        sa.Column("minute", sa.Integer(), nullable=False),
        sa.Column("team_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "pass",
                "shot",
                "cross",
                "take_on",
                "tackle",
                "interception",
                "clearance",
                "foul",
                "goal",
                "card",
                "substitution",
                "missed_penalty",
                "chance_created",
                name="eventtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("payload", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(["match_id"], ["matches.id"], name=op.f("fk_events_match_id_matches")),
        sa.PrimaryKeyConstraint("match_id", "seq", name=op.f("pk_events")),
        sqlite_with_rowid=False,
    )
    op.create_table(
        "lineup_players",
        sa.Column("match_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("team_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("shirt_number", sa.Integer(), nullable=False),
        sa.Column(
            "position", sa.Enum("GK", "DF", "MF", "FW", name="position", native_enum=False, length=32), nullable=False
        ),
        sa.Column("is_starter", sa.Boolean(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("search_text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(["match_id"], ["matches.id"], name=op.f("fk_lineup_players_match_id_matches")),
        sa.PrimaryKeyConstraint("match_id", "id", name=op.f("pk_lineup_players")),
    )
    op.create_table(
        "past_match_states",
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "live",
                "halftime",
                "finished",
                "postponed",
                name="matchstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("minute", sa.Integer(), nullable=True),
        sa.Column("period", sa.Integer(), nullable=True),
        sa.Column("home_score", sa.Integer(), nullable=False),
        sa.Column("away_score", sa.Integer(), nullable=False),
        sa.Column("home_shootout_score", sa.Integer(), nullable=True),
        sa.Column("away_shootout_score", sa.Integer(), nullable=True),
        sa.Column("last_event_seq", sa.Integer(), nullable=False),
        sa.Column("home_share_by_minute", sa.JSON(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("match_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("replaced_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["match_id"], ["matches.id"], name=op.f("fk_past_match_states_match_id_matches")),
        sa.PrimaryKeyConstraint("match_id", "revision", name=op.f("pk_past_match_states")),
    )
    with op.batch_alter_table("past_match_states", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_past_match_states_replaced_at"), ["replaced_at"], unique=False)

    op.execute("INSERT INTO revision_counter (id, revision) VALUES (1, 0)")
    op.execute("INSERT INTO poller_lease (id, holder_id, expires_at) VALUES (1, '', '1970-01-01 00:00:00')")


def downgrade() -> None:
    with op.batch_alter_table("past_match_states", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_past_match_states_replaced_at"))

    op.drop_table("past_match_states")
    op.drop_table("lineup_players")
    op.drop_table("events")
    with op.batch_alter_table("matches", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_matches_home_team_id_away_team_id_kickoff_utc"))
        batch_op.drop_index(batch_op.f("ix_matches_status_kickoff_utc"))
        batch_op.drop_index(batch_op.f("ix_matches_revision"))
        batch_op.drop_index(batch_op.f("ix_matches_kickoff_utc"))
        batch_op.drop_index(batch_op.f("ix_matches_is_sync_due_kickoff_utc"))
        batch_op.drop_index(batch_op.f("ix_matches_home_team_id_kickoff_utc"))
        batch_op.drop_index(batch_op.f("ix_matches_competition_id_kickoff_utc"))
        batch_op.drop_index(batch_op.f("ix_matches_away_team_id_kickoff_utc"))

    op.drop_table("matches")
    op.drop_table("teams")
    op.drop_table("revision_counter")
    op.drop_table("poller_lease")
    op.drop_table("competitions")
