# Defaults. production.yml or test.yml is laid over them, and the environment over that.
# docs/operating.md lists the environment's names. Addresses and secrets belong there, not here.

server:
  host: 127.0.0.1
  port: 4000
  logLevel: warn
  maxBodyBytes: 32768

database:
  poolSize: 10

city:
  url: https://data.cityofnewyork.us
  # In UTC. The city publishes at about 23:00.
  schedule: 0 1 * * *
  pageRows: 50000
  stallMs: 120000
  retryMs: 2000
  # For the whole download.
  timeoutMs: 900000

jobs:
  # Three listeners, the import's lock and four alert transactions can be open at once.
  poolSize: 11
  # A job that is locked for longer than this belongs to a killed process, and is run again.
  lockTimeoutMs: 120000

mail:
  timeoutMs: 15000

places:
  dailyBudget: 900
  # One address's share of dailyBudget. It is large because a carrier's phones share an address.
  clientPercentPerHour: 5
  clientPercentPerDay: 25
  timeoutMs: 3000

apple:
  url: https://appleid.apple.com
  timeoutMs: 5000

appLinks:
  androidPackage: com.placardnyc.app

passwords:
  cost: 12

limits:
  # A carrier puts thousands of phones behind one address.
  perMinute: 6000
  # The rest are counted in PostgreSQL, so they hold across replicas.
  strict:
    failedLoginsPerClient: { count: 100, minutes: 15 }
    failedLoginsPerClientAndAccount: { count: 10, minutes: 15 }
    failedLoginsPerAccount: { count: 50, minutes: 60 }
    signUpsPerClient: { count: 30, minutes: 60 }
    mailsPerClient: { count: 30, minutes: 60 }
    mailsPerAccount: { count: 3, minutes: 30 }
    feedbackPerClient: { count: 20, minutes: 60 }
