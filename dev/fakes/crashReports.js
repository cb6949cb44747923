export const createFakeCrashReports = () => {
  const reportedErrors = [];
  return {
    reportError: error => {
      reportedErrors.push(error);
    },
    reportedErrors,
  };
};
