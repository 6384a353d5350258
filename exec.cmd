@rem The npm scripts start with exec, so that no shell stands between a signal and the server.
@rem Windows has no exec: there this file runs the rest of the line.
@%*
