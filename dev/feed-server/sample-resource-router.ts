import { Router } from 'express';

export function createSampleResourceRouter(): Router {
  return Router();
}
