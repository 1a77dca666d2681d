server:
  logLevel: info
