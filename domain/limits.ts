const MB = 1024 * 1024;

export const limits = {
  questionsPerTemplate: 10_000,
  questionLength: 5_000,
  textLength: 10_000,
  nameLength: 200,
  answersPerBatch: 2_000,
  bodyBytes: 10 * MB,
  unzippedImportBytes: 100 * MB,
  photoBytes: 2 * MB,
  fileBytes: 200 * MB,
  videoSeconds: 60,
  audioSeconds: 300,
  freeSpaceForCaptureBytes: 200 * MB,
} as const;
