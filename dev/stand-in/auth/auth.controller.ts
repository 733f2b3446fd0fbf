import {
  Body,
  Controller,
  Get,
  Headers,
  HttpCode,
  Inject,
  Post,
  Query,
  Req,
  Res,
} from '@nestjs/common';
import type { Request, Response } from 'express';
import { TEST_LOGINS } from '../client/logins';
import { RELAY_HEADER } from '../relay/forwardRequest';
import { StandInState } from '../state/StandInState';
import {
  completeSignIn,
  createErrorRedirectUrl,
  createTokenRedirectUrl,
  requireAccessToken,
  validateAuthorizeParameters,
  type AuthorizeParameters,
} from './authorization';
import {
  authenticateCookies,
  formatSetCookieHeaders,
  issueSessionCookies,
  parseCookieHeader,
} from './cookies';
import { renderRedirectPage, renderSignInForm } from './signInPage';

const COUNTRY = 'gbr';
const LOGIN_URL =
  'https://authenticate.riotgames.com/login?client_id=play-valorant-web-prod';

type SignInForm = { username?: string; password?: string; remember?: string };

@Controller({ host: 'auth.riotgames.com' })
export class AuthController {
  constructor(@Inject(StandInState) private readonly state: StandInState) {}

  @Get('authorize')
  getAuthorizePage(
    @Query() parameters: AuthorizeParameters,
    @Req() request: Request,
    @Res() response: Response,
  ) {
    validateAuthorizeParameters(parameters);
    response.set('Cache-Control', 'no-store');
    if (request.get(RELAY_HEADER)) {
      const refusalUrl =
        parameters.prompt === 'none'
          ? createErrorRedirectUrl(parameters)
          : LOGIN_URL;
      response.redirect(
        303,
        this.renewSession(parameters, request, response) ?? refusalUrl,
      );
      return;
    }
    // The preview's web view passes its jar as a parameter, since an iframe cannot be given cookies.
    const cookies = parameters.cookies
      ? JSON.parse(parameters.cookies)
      : parseCookieHeader(request.get('cookie'));
    const login = authenticateCookies(this.state, cookies);
    response.send(
      login
        ? renderRedirectPage(completeSignIn(this.state, login, parameters))
        : renderSignInForm({ hasError: false }),
    );
  }

  @Post('authorize')
  @HttpCode(200)
  submitSignInForm(
    @Query() parameters: AuthorizeParameters,
    @Body() form: SignInForm = {},
  ) {
    const login = TEST_LOGINS.find(
      ({ username, password }) =>
        username === form.username?.trim().toLowerCase() &&
        password === form.password,
    );
    return login
      ? renderRedirectPage(
          completeSignIn(this.state, login, parameters, form.remember === 'on'),
        )
      : renderSignInForm({ hasError: true });
  }

  @Post('api/v1/authorization')
  @HttpCode(200)
  renewTokens(
    @Req() request: Request,
    @Res({ passthrough: true }) response: Response,
    @Body() parameters: AuthorizeParameters = {},
  ) {
    validateAuthorizeParameters(parameters);
    const uri = this.renewSession(parameters, request, response);
    return uri
      ? {
          type: 'response',
          response: { mode: 'fragment', parameters: { uri } },
          country: COUNTRY,
        }
      : { type: 'auth', country: COUNTRY };
  }

  @Get('userinfo')
  getUserInfo(@Headers('authorization') authorization?: string) {
    const { puuid, gameName, tag } = requireAccessToken(
      this.state,
      authorization,
    );
    return {
      sub: puuid,
      country: COUNTRY,
      email_verified: true,
      acct: { game_name: gameName, tag_line: tag },
    };
  }

  /** Rotates the cookies and returns the redirect URL, or null if the cookies are refused. */
  private renewSession(
    parameters: AuthorizeParameters,
    request: Request,
    response: Response,
  ) {
    const login = authenticateCookies(
      this.state,
      parseCookieHeader(request.get('cookie')),
    );
    if (!login) {
      return null;
    }
    response.set(
      'Set-Cookie',
      formatSetCookieHeaders(
        issueSessionCookies(this.state, login),
        this.state.getTime(),
      ),
    );
    return createTokenRedirectUrl(this.state, login, parameters);
  }
}
