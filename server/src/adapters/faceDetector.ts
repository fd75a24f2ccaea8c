export interface FaceDetector {
  countFaces(jpeg: Buffer): Promise<number>;
}
