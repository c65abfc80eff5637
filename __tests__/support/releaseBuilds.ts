// Imported first, this makes a test file load the libraries' release builds, without Redux's slow self-checks.
process.env.NODE_ENV = 'production';
