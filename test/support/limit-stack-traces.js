// React captures a stack trace for every element in development. Jest's depth of 100 makes that a tenth of the run time.
Error.stackTraceLimit = 10
