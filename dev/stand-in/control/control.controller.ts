import {
  BadRequestException,
  Body,
  Controller,
  HttpCode,
  Inject,
  Param,
  Post,
} from '@nestjs/common';
import { StandInState } from '../state/StandInState';
import { requireValue } from '../utils/collections';
import { createCommands } from './commands';

@Controller('control')
export class ControlController {
  private readonly commands: Map<string, (argument: never) => unknown>;

  constructor(@Inject(StandInState) state: StandInState) {
    this.commands = new Map(Object.entries(createCommands(state)));
  }

  @Post(':name')
  @HttpCode(200)
  runCommand(@Param('name') name: string, @Body() bodyJson = '{}') {
    try {
      const command = requireValue(
        this.commands.get(name),
        `command "${name}"`,
      );
      const { argument }: { argument: never } = JSON.parse(bodyJson);
      return { result: command(argument) };
    } catch (error) {
      throw new BadRequestException(String(error));
    }
  }
}
