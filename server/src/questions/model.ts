import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

import type { Answer, PrashnaMoment, QuestionMode } from './schemas.js';
import type { AnswerableTopic } from './topics.js';

/** The version of the stored `answer` and `moment` formats. */
const FORMAT_VERSION = 1;

/** An answered question. One that was refused or not understood is never stored. */
export class Question extends Model<InferAttributes<Question>, InferCreationAttributes<Question>> {
  declare id: string;
  declare userId: string;
  declare personId: string;
  declare mode: QuestionMode;
  declare text: string;
  declare topic: AnswerableTopic;
  declare moment: PrashnaMoment | null;
  declare answer: Answer;
  declare formatVersion: CreationOptional<number>;
  declare birthDetailsVersion: number;
  declare askedAt: CreationOptional<Date>;
}

export function initializeQuestionModel(sequelize: Sequelize): void {
  Question.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true },
      userId: DataTypes.UUID,
      personId: DataTypes.UUID,
      mode: DataTypes.TEXT,
      text: DataTypes.TEXT,
      topic: DataTypes.TEXT,
      moment: DataTypes.JSONB,
      answer: DataTypes.JSONB,
      formatVersion: { type: DataTypes.INTEGER, defaultValue: FORMAT_VERSION },
      birthDetailsVersion: DataTypes.INTEGER,
      askedAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
    },
    { sequelize, tableName: 'questions' },
  );
}
