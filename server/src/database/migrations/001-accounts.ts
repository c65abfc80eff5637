import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>) {
    await sql`
        create table users (
            id uuid primary key default gen_random_uuid(),
            auth_subject uuid not null unique default gen_random_uuid(),
            email text not null unique,
            display_name text not null,
            created_at timestamptz not null default now(),
            theme text not null,
            notifications_on boolean not null,
            daily_goal_min integer not null,
            reminder_time text not null,
            screen_time_auth text not null,
            timezone text not null,
            streak_current integer not null default 0,
            streak_best integer not null default 0,
            streak_last_met_date date,
            last_summary_date date
        );

        create table days (
            user_id uuid references users on delete cascade,
            date date,
            focus_min integer not null,
            goal_min integer not null,
            goal_met boolean not null,
            session_count integer not null,
            sessions_completed integer not null,
            tasks_done integer not null,
            unlock_min_used integer not null,
            mode_min jsonb not null,
            updated_at timestamptz not null,
            primary key (user_id, date)
        );

        create table milestones (
            user_id uuid references users on delete cascade,
            kind text,
            earned_at timestamptz not null,
            primary key (user_id, kind)
        );

        create table summaries (
            user_id uuid references users on delete cascade,
            week_start date,
            status text not null,
            markdown text not null default '',
            input_hash text not null default '',
            generated_at timestamptz,
            job_id uuid not null,
            requested_at timestamptz not null,
            primary key (user_id, week_start)
        );
        create unique index summaries_pending_user on summaries (user_id) where status = 'pending';
        create unique index summaries_pending_job on summaries (job_id) where status = 'pending';

        create table logins (
            id uuid primary key,
            user_id uuid not null references users on delete cascade,
            token_hash text not null,
            expires_at timestamptz not null
        );
        create index on logins (user_id);
        create index on logins (expires_at);

        create table sign_in_codes (
            address_hash text primary key,
            code_hash text not null,
            tries_left integer not null,
            expires_at timestamptz not null
        );

        create table rate_limits (
            key varchar(255) primary key,
            points integer not null default 0,
            expire bigint
        );
    `.execute(db);
}
