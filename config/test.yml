server:
  port: 0
  logLevel: silent

database:
  poolSize: 4

city:
  schedule: 'off'
  pageRows: 400
  stallMs: 1500
  retryMs: 10

jobs:
  poolSize: 7
  lockTimeoutMs: 3000

mail:
  timeoutMs: 1500

apple:
  timeoutMs: 1500

passwords:
  cost: 4

limits:
  strict:
    signUpsPerClient: { count: 1000 }
    mailsPerClient: { count: 1000 }
