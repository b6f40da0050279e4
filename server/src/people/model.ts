import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

import type { PersonInput } from './schemas.js';

export class Person extends Model<InferAttributes<Person>, InferCreationAttributes<Person>> {
  declare id: string;
  declare userId: string;
  declare name: string;
  declare gender: PersonInput['gender'];
  declare birthDate: string;
  declare birthTime: string | null;
  declare placeName: string;
  declare hindiPlaceName: string | null;
  declare lat: number;
  declare lon: number;
  declare utcOffsetMinutes: number;
  declare tzName: string;
  declare chartStyle: PersonInput['chartStyle'];
  declare isSelf: boolean;
  declare birthDetailsVersion: CreationOptional<number>;
  declare createdAt: CreationOptional<Date>;
}

export function initializePersonModel(sequelize: Sequelize): void {
  Person.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true },
      userId: DataTypes.UUID,
      name: DataTypes.TEXT,
      gender: DataTypes.TEXT,
      birthDate: DataTypes.DATEONLY,
      birthTime: DataTypes.TEXT,
      placeName: DataTypes.TEXT,
      hindiPlaceName: DataTypes.TEXT,
      lat: DataTypes.DOUBLE,
      lon: DataTypes.DOUBLE,
      utcOffsetMinutes: DataTypes.INTEGER,
      tzName: DataTypes.TEXT,
      chartStyle: DataTypes.TEXT,
      isSelf: DataTypes.BOOLEAN,
      birthDetailsVersion: { type: DataTypes.INTEGER, defaultValue: 1 },
      createdAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
    },
    { sequelize, tableName: 'people' },
  );
}
